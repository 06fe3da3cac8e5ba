<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@color/canvas</item>
        <item name="android:windowBackground">@color/canvas</item>
        <item name="android:windowLightStatusBar">?attr/isLightTheme</item>
        <item name="colorAccent">@color/brand</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- From Android 12 the system draws the app's icon on this colour instead. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/canvas</item>
    </style>

</resources>

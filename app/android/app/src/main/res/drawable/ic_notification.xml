<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="720"
    android:viewportHeight="720">
    <group android:translateX="-128" android:translateY="-152">
        <path
            android:pathData="M382,292V480M502,232V480M622,272V480M742,368V480"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="96" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M372,556h394a24,24 0,0 1,24 24v32a228,228 0,0 1,-228 228h-16c-78,0 -138,-34 -184,-96L196,524a50,50 0,0 1,77 -63l58,75q16,20 41,20z" />
    </group>
</vector>

<resources>
    <string name="app_name">Deskhand</string>
</resources>

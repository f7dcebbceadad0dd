<resources>
    <string name="app_name" translatable="false">Radblatt</string>
</resources>

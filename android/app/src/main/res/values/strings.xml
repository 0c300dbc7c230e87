<resources>
    <string name="app_name" translatable="false">Foyer</string>
</resources>

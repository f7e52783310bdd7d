<resources>
    <string name="app_name">Stillnote</string>
</resources>

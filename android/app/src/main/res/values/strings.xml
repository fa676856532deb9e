<resources>
    <string name="app_name">Waylark</string>
</resources>

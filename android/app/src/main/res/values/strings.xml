<resources>
    <string name="app_name">Bekal</string>
</resources>

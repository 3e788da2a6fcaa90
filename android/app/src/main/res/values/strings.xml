<resources>
    <string name="app_name" translatable="false">Bekal</string>
    <string name="shortcut_new_note">New note</string>
    <string name="shortcut_add_expense">Add expense</string>
    <string name="shortcut_scan">Scan</string>
</resources>

<resources>
    <string name="shortcut_new_note">Catatan baru</string>
    <string name="shortcut_add_expense">Catat pengeluaran</string>
    <string name="shortcut_scan">Pindai</string>
</resources>

<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_new_note"
        android:shortcutId="new_note"
        android:shortcutShortLabel="@string/shortcut_new_note">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="bekal://note/new"
            android:targetClass="id.bekal.app.ShortcutActivity"
            android:targetPackage="id.bekal.app" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_add_expense"
        android:shortcutId="add_expense"
        android:shortcutShortLabel="@string/shortcut_add_expense">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="bekal://expense/new"
            android:targetClass="id.bekal.app.ShortcutActivity"
            android:targetPackage="id.bekal.app" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_scan"
        android:shortcutId="scan"
        android:shortcutShortLabel="@string/shortcut_scan">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="bekal://scan"
            android:targetClass="id.bekal.app.ShortcutActivity"
            android:targetPackage="id.bekal.app" />
    </shortcut>
</shortcuts>

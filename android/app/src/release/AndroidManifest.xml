<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Without this permission no library, ML Kit included, can send anything. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>

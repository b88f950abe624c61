<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/app_mark" android:inset="26%" />

<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/primary" />
    <item android:drawable="@drawable/app_mark" android:gravity="center" android:width="120dp" android:height="120dp" />
</layer-list>

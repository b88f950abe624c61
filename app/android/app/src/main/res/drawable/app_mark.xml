<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="80" android:viewportHeight="80">
    <group android:translateX="-14" android:translateY="-14">
        <path android:pathData="M54,20 a34,34 0 1 1 -34,34 M40,55 l10,10 l19,-21"
            android:strokeColor="#FFFFFF" android:strokeWidth="7"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M25,30 a5,5 0 1 0 10,0 a5,5 0 1 0 -10,0" android:fillColor="#FFFFFF" />
    </group>
</vector>

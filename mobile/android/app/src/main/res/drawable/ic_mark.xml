<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/icon.svg. It is the notification icon and the launcher icon's foreground. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,6v6l4,2 M22,12a10,10 0,1 0,-11 9.95 M22,16l-5.5,5.5L14,19"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>

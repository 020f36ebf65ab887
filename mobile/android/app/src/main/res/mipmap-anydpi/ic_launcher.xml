<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path
        android:fillColor="#047857"
        android:pathData="M11,0h18a11,11 0,0 1,11 11v18a11,11 0,0 1,-11 11H11a11,11 0,0 1,-11 -11V11A11,11 0,0 1,11 0z" />
    <group android:translateX="8" android:translateY="8">
        <path
            android:pathData="M12,6v6l4,2 M22,12a10,10 0,1 0,-11 9.95 M22,16l-5.5,5.5L14,19"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>

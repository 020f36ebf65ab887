<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/icon_background" />
    <foreground>
        <inset android:drawable="@drawable/ic_mark" android:inset="30%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/ic_mark" android:inset="30%" />
    </monochrome>
</adaptive-icon>

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F5F8F6</color>
    <color name="primary">#047857</color>
    <color name="icon_background">#047857</color>
</resources>

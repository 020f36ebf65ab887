<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0B110D</color>
    <color name="primary">#34D399</color>
</resources>

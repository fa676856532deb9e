<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Waylark" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/window_background</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <!-- Text cursors and selection handles. -->
        <item name="colorAccent">#008B8B</item>
    </style>
</resources>

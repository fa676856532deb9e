<?xml version="1.0" encoding="utf-8"?>
<!-- The system's swipe closes the whole activity. MainActivity turns the swipe into the back action instead. -->
<resources>
    <style name="Theme.Waylark" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/window_background</item>
        <item name="android:windowSwipeToDismiss">false</item>
    </style>

    <style name="Theme.Waylark.Launch.Wear">
        <item name="android:windowSwipeToDismiss">false</item>
    </style>
</resources>

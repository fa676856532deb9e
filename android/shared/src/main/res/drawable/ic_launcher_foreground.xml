<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <!-- Launchers show the central two thirds. -->
    <group android:translateX="256" android:translateY="256">
        <path android:pathData="@string/icon_route_path" android:strokeColor="@android:color/white" android:strokeWidth="60" />
        <path android:pathData="@string/icon_beak_path" android:fillColor="@android:color/white" />
        <path android:pathData="@string/icon_head_path" android:fillColor="@color/icon_lark" android:fillType="evenOdd" />
        <path android:pathData="@string/icon_highlight_path" android:fillColor="@android:color/white" />
    </group>
</vector>

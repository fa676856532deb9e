<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="800"
    android:viewportHeight="800">
    <group android:translateX="-130" android:translateY="-80">
        <path android:pathData="@string/icon_beak_path" android:fillColor="@android:color/white" />
        <path android:pathData="@string/icon_head_path" android:fillColor="@android:color/white" android:fillType="evenOdd" />
    </group>
</vector>

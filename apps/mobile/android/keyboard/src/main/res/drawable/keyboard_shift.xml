<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:tint="@color/keyboard_control_text"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,4 L20,13 H15.5 V19 H8.5 V13 H4 Z"
        android:strokeColor="@color/keyboard_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.5" />
</vector>

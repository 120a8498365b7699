<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:tint="@color/keyboard_control_text"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,3 A9,9 0 0 1 12,21 A9,9 0 0 1 12,3 A4,9 0 0 1 12,21 A4,9 0 0 1 12,3 M3,12 H21"
        android:strokeColor="@color/keyboard_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.5" />
</vector>

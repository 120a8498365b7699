<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:tint="@color/keyboard_control_text"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M19,6 V14 H5 M9,10 L5,14 L9,18"
        android:strokeColor="@color/keyboard_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.5" />
</vector>

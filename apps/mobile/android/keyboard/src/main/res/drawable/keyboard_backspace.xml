<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:tint="@color/keyboard_control_text"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M8,6 H21 V18 H8 L3,12 Z M11.5,9.5 L16.5,14.5 M16.5,9.5 L11.5,14.5"
        android:strokeColor="@color/keyboard_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.5" />
</vector>

<?xml version="1.0" encoding="utf-8"?>
<!-- The panel is beside the keys, because above them it would cover the host app. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:background="@color/keyboard_background"
    android:fitsSystemWindows="true"
    android:layoutDirection="ltr"
    android:orientation="horizontal">

    <include
        layout="@layout/keyboard_panel"
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_weight="1" />

    <LinearLayout
        android:id="@+id/keyboard_keys"
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_weight="1"
        android:orientation="vertical" />
</LinearLayout>

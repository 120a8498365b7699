<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical">

    <LinearLayout style="@style/KeyboardRow">

        <Button
            android:id="@+id/keyboard_secret_mode"
            style="@style/KeyboardControl"
            android:contentDescription="@string/keyboard_secret_mode_description"
            android:text="@string/keyboard_secret_mode" />

        <Button
            android:id="@+id/keyboard_plain_mode"
            style="@style/KeyboardControl"
            android:contentDescription="@string/keyboard_plain_mode_description"
            android:text="@string/keyboard_plain_mode" />

        <HorizontalScrollView
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_marginStart="16dp"
            android:layout_weight="1"
            android:scrollbars="none">

            <LinearLayout
                android:id="@+id/keyboard_templates"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:orientation="horizontal" />
        </HorizontalScrollView>
    </LinearLayout>

    <LinearLayout
        android:id="@+id/keyboard_fields"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical">

        <LinearLayout style="@style/KeyboardRow">

            <TextView
                android:id="@+id/keyboard_text_field"
                style="@style/KeyboardControl.Field" />

            <Button
                android:id="@+id/keyboard_clear"
                style="@style/KeyboardControl"
                android:text="@string/keyboard_clear" />

            <Button
                android:id="@+id/keyboard_paste"
                style="@style/KeyboardControl"
                android:text="@string/keyboard_paste" />
        </LinearLayout>

        <LinearLayout style="@style/KeyboardRow">

            <TextView
                android:id="@+id/keyboard_pin_field"
                style="@style/KeyboardControl.Field" />

            <TextView
                android:id="@+id/keyboard_email_field"
                style="@style/KeyboardControl.Field"
                android:layout_weight="2" />
        </LinearLayout>
    </LinearLayout>

    <LinearLayout
        style="@style/KeyboardRow"
        android:minHeight="@dimen/keyboard_row_height">

        <ProgressBar
            android:id="@+id/keyboard_progress"
            android:layout_width="20dp"
            android:layout_height="20dp"
            android:layout_marginStart="8dp"
            android:importantForAccessibility="no"
            android:indeterminateTint="@color/keyboard_accent_text" />

        <TextView
            android:id="@+id/keyboard_status"
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:accessibilityLiveRegion="polite"
            android:ellipsize="end"
            android:maxLines="4"
            android:paddingHorizontal="8dp"
            android:textSize="13sp" />

        <Button
            android:id="@+id/keyboard_action"
            style="@style/KeyboardControl.Action" />
    </LinearLayout>
</LinearLayout>

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="KeyboardRow" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:baselineAligned">false</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:orientation">horizontal</item>
    </style>

    <style name="KeyboardControl" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">@dimen/keyboard_row_height</item>
        <item name="android:background">@drawable/keyboard_control</item>
        <item name="android:minWidth">@dimen/keyboard_row_height</item>
        <item name="android:paddingStart">12dp</item>
        <item name="android:paddingEnd">12dp</item>
        <item name="android:stateListAnimator">@null</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textColor">@color/keyboard_control_text</item>
        <item name="android:textSize">13sp</item>
    </style>

    <!-- Key labels are in dp, because a key cannot grow with the font scale. -->
    <style name="KeyboardControl.Key">
        <item name="android:layout_width">0dp</item>
        <item name="android:minWidth">0dp</item>
        <item name="android:paddingStart">0dp</item>
        <item name="android:paddingEnd">0dp</item>
        <item name="android:textSize">15dp</item>
    </style>

    <style name="KeyboardCharacterText" parent="">
        <item name="android:textSize">20dp</item>
    </style>

    <style name="KeyboardControl.Field">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:background">@drawable/keyboard_field</item>
        <item name="android:ellipsize">start</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:singleLine">true</item>
        <item name="android:textColor">@color/keyboard_text</item>
        <item name="android:textColorHint">@color/keyboard_text_muted</item>
        <item name="android:textSize">15sp</item>
    </style>

    <style name="KeyboardControl.Action">
        <item name="android:background">@drawable/keyboard_action</item>
        <item name="android:textColor">@color/keyboard_action_text</item>
        <item name="android:textSize">15sp</item>
        <item name="android:textStyle">bold</item>
    </style>
</resources>

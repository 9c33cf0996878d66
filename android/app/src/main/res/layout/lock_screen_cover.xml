<!-- Clickable, so that no touch reaches the views below. The padding clears the system bars. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/call_background"
    android:clickable="true"
    android:focusable="true"
    android:importantForAccessibility="no"
    android:orientation="vertical"
    android:paddingHorizontal="20dp"
    android:paddingVertical="80dp">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:gravity="center_vertical"
        android:orientation="vertical">

        <TextView
            android:id="@+id/cover_status"
            style="@style/CoverText" />

        <TextView
            android:id="@+id/cover_title"
            style="@style/CoverText"
            android:layout_marginTop="8dp"
            android:textSize="34sp"
            android:textStyle="bold" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:baselineAligned="false"
        android:orientation="horizontal">

        <Button
            android:id="@+id/cover_end"
            style="@style/CoverButton"
            android:drawableTop="@drawable/button_end"
            android:text="@string/decline" />

        <Button
            android:id="@+id/cover_answer"
            style="@style/CoverButton"
            android:drawableTop="@drawable/button_answer"
            android:text="@string/answer" />
    </LinearLayout>
</LinearLayout>

<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval">
            <solid android:color="@color/decline" />
            <size android:width="78dp" android:height="78dp" />
        </shape>
    </item>
    <item
        android:width="34dp"
        android:height="34dp"
        android:drawable="@drawable/ic_call_end"
        android:gravity="center" />
</layer-list>

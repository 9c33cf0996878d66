<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:centerColor="@color/call_background_center"
        android:endColor="@color/call_background_end"
        android:startColor="@color/call_background_start" />
</shape>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="2" android:scaleY="2" android:translateX="30" android:translateY="30.5">
        <path android:fillColor="@color/on_brand" android:pathData="@string/path_handset" />
        <path android:fillColor="@color/on_brand" android:pathData="@string/path_padlock" />
    </group>
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:pivotX="12" android:pivotY="12" android:rotation="135" android:scaleX="0.95" android:scaleY="0.95" android:translateY="1">
        <path android:fillColor="@color/on_brand" android:pathData="@string/path_handset" />
    </group>
</vector>

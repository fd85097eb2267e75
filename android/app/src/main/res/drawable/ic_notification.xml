<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="36" android:viewportHeight="36">
    <path android:pathData="M8 9q5-6 10-2t10-2M8 23l7 7 13-14" android:strokeColor="#FFFFFF" android:strokeWidth="4.5"
        android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>

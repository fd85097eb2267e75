<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path android:pathData="M14 15q5-6 10-2t10-2" android:strokeColor="#FFFFFF" android:strokeWidth="4"
            android:strokeLineCap="round" />
        <path android:pathData="M14 29l7 7 13-14" android:strokeColor="#B2EA47" android:strokeWidth="5.5"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>

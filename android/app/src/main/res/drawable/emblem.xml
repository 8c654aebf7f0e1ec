<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="100" android:viewportHeight="100">
    <path android:pathData="M22 34q14 -14 28 0t28 0M22 52q14 -7 28 0t28 0"
        android:strokeColor="#f7f7f8" android:strokeWidth="6" android:strokeLineCap="round" />
    <path android:pathData="M22 70h56"
        android:strokeColor="#f0ce78" android:strokeWidth="6" android:strokeLineCap="round" />
</vector>

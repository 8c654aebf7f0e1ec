<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/page" />
    <foreground>
        <inset android:drawable="@drawable/emblem" android:inset="18%" />
    </foreground>
</adaptive-icon>

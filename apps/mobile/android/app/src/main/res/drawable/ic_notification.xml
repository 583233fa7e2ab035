<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="-24" android:translateY="-24">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M54 28c15.5 0 27 10.6 27 24.5S69.5 77 54 77c-3.5 0-6.8-.5-9.8-1.6l-10.6 4.4c-1.6.7-3.2-.9-2.7-2.5l2.8-8.5C29.5 64.5 27 58.8 27 52.5 27 38.6 38.5 28 54 28Zm0 17.4c-1.3-2.4-3.6-3.9-6.4-3.9-4.2 0-7.1 3.2-7.1 7.3 0 6.6 7 12.2 12.2 15.8.8.5 1.8.5 2.6 0C60.5 61 67.5 55.4 67.5 48.8c0-4.1-2.9-7.3-7.1-7.3-2.8 0-5.1 1.5-6.4 3.9Z" />
    </group>
</vector>

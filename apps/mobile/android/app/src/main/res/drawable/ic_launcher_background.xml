<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:startColor="#0D4F52"
        android:endColor="#0F766E" />
</shape>

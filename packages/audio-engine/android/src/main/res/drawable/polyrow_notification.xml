<!-- The P of the app's icon. The system uses only its shape. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFFFF"
    android:pathData="M3.5,1.5h5v3.4h-5z M9.5,1.5h5v3.4h-5z M15.5,1.5h1.6a3.4,3.4 0,0 1,3.4 3.4h-5z M3.5,5.9h5v3.4h-5z M15.5,5.9h5v3.4h-5z M3.5,10.3h5v3.4h-5z M9.5,10.3h5v3.4h-5z M15.5,10.3h5a3.4,3.4 0,0 1,-3.4 3.4h-1.6z M3.5,14.7h5v3.4h-5z M3.5,19.1h5v3.4h-5z" />
</vector>

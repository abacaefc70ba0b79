<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK" />
  <uses-permission android:name="android.permission.BLUETOOTH_CONNECT" />
  <uses-permission
    android:name="android.permission.BLUETOOTH_SCAN"
    android:usesPermissionFlags="neverForLocation" />
  <!-- Before Android 12, a Bluetooth scan needs these three instead. -->
  <uses-permission android:name="android.permission.BLUETOOTH" android:maxSdkVersion="30" />
  <uses-permission android:name="android.permission.BLUETOOTH_ADMIN" android:maxSdkVersion="30" />
  <uses-permission
    android:name="android.permission.ACCESS_FINE_LOCATION"
    android:maxSdkVersion="30" />

  <!-- The permissions would otherwise hide the app from devices without this hardware. -->
  <uses-feature android:name="android.hardware.bluetooth" android:required="false" />
  <uses-feature android:name="android.hardware.bluetooth_le" android:required="false" />
  <uses-feature android:name="android.hardware.location" android:required="false" />
  <uses-feature android:name="android.hardware.microphone" android:required="false" />
  <uses-feature android:name="android.software.midi" android:required="false" />

  <application>
    <service
      android:name="com.margelo.nitro.polyrow.PlaybackService"
      android:exported="false"
      android:foregroundServiceType="mediaPlayback" />
    <service
      android:name="com.margelo.nitro.polyrow.VirtualMidiService"
      android:exported="true"
      android:permission="android.permission.BIND_MIDI_DEVICE_SERVICE">
      <intent-filter>
        <action android:name="android.media.midi.MidiDeviceService" />
      </intent-filter>
      <meta-data
        android:name="android.media.midi.MidiDeviceService"
        android:resource="@xml/polyrow_midi_device" />
    </service>
  </application>
</manifest>

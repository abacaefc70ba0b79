<resources>
  <string name="polyrow_playback_channel">Playback</string>
  <string name="polyrow_playback_title">Polyrow is playing</string>
  <string name="polyrow_playback_stop">Stop</string>
</resources>

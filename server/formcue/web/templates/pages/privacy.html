{% extends "base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block layout %}prose{% endblock %}
{% block content %}
  <h1>{{ self.title() }}</h1>
  <ul class="card benefits">
    <li><strong>Video never leaves your phone</strong> Reps and form are worked out on the device.</li>
    <li><strong>No account needed</strong> You sign in only for friends, leaderboards and backup.</li>
    <li><strong>No ads and no tracking</strong> We don't sell your data.</li>
  </ul>

  <h2>On your phone</h2>
  <p>
    Your workouts, body weight and settings are stored on your phone. Camera frames are analysed in memory.
    A set video is a temporary file until you save it to your photos or discard it. If you turn on health or
    cloud sync, workouts go to your own Apple or Google account, which we can't read.
  </p>

  <h2>What we store if you sign in</h2>
  <ul class="card rows">
    <li>
      <strong>Your email address and display name</strong>
      To sign you in. Friends and anyone with your invite link see your name. No user sees your address.
    </li>
    <li>
      <strong>Daily totals of reps, minutes and calories</strong>
      Uploaded, and shown with your name on leaderboards and challenges, only while you choose to be visible.
      Kept for 45 days.
    </li>
    <li>
      <strong>Friends, invites, rewards, challenges, blocks and cheers</strong>
      To run those features. Cheers are kept for 90 days.
    </li>
    <li>
      <strong>Your last two backups, if you use backup</strong>
      Workouts with their average heart rate, routines, program progress, body weight and units. Never video.
    </li>
    <li>
      <strong>Reports that you send, or that are about you</strong>
      Only moderators see them. The reported person isn't told who reported them.
    </li>
  </ul>
  <p>
    We use this data to provide the features that you ask for and to keep them safe. To limit sign-in abuse we
    keep a scrambled form of your email and IP address for up to a day. Our forms set a security cookie, and no
    page sets a tracking cookie.
  </p>

  <h2>Who else handles data</h2>
  <p>
    Our hosting and email providers process data for us. Apple or Google handles payments, and we never see
    your payment details. Crash reports go to Google's Firebase Crashlytics, with your device model and an
    installation identifier but without your name, address, workouts or video. You can turn them off in Settings.
  </p>

  <h2>Deleting your data</h2>
  <p>
    <a href="/delete-account">Delete your account</a> here or in Settings. You disappear from Formcue at once,
    and your data is erased within 30 days. Reports that you sent and moderators' decisions remain without any
    link to you. If you received an invite reward as a new member, a scrambled form of your address is kept for
    under 30 days, only to stop a second reward.
  </p>

  <h2>Your rights</h2>
  <p>
    {{ settings.operator_name }} is responsible for this data. To see, correct, export or erase it, or to object
    to its use, write to <a href="mailto:{{ settings.contact_email }}">{{ settings.contact_email }}</a>.
    You can also complain to your data protection authority. Accounts are not for children under 13.
  </p>
{% endblock %}

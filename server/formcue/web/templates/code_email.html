<!doctype html>
<html lang="{{ language }}">
  <body style="margin: 0; padding: 24px 16px; background: #ffffff">
    <div
      dir="{{ text.direction }}"
      style="max-width: 420px; margin: auto; font: 16px/1.5 Inter, system-ui, sans-serif; color: #0f172a"
    >
      <p style="font-size: 20px; font-weight: 700; color: #0369a1">Formcue</p>
      <p>{{ text.instruction }}</p>
      <p
        dir="ltr"
        style="padding: 20px; border-radius: 12px; background: #f1f5f9; text-align: center; font-size: 32px;
          font-weight: 700; letter-spacing: 8px"
      >
        {{ code }}
      </p>
      <p>{{ text.expiry }}</p>
      <p style="font-size: 14px; color: #475569">{{ text.warning }}</p>
    </div>
  </body>
</html>

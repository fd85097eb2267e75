from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from apto.auth.codes import CODE_LIFETIME
from apto.schemas import UiLanguage
from apto.settings import Settings

SUBJECTS: dict[UiLanguage, str] = {
    "zh-Hant": "{code} 是你的 Apto 驗證碼",
    "zh-Hans": "{code} 是你的 Apto 验证码",
    "ja": "Apto の確認コード：{code}",
    "en": "{code} is your Apto sign-in code",
}
BODIES: dict[UiLanguage, str] = {
    "zh-Hant": "¡Hola!\n\n你的驗證碼：{code}\n\n請在 {minutes} 分鐘內輸入。如果你沒有要登入，請忽略這封信。",
    "zh-Hans": "¡Hola!\n\n你的验证码：{code}\n\n请在 {minutes} 分钟内输入。如果不是你本人操作，请忽略这封邮件。",
    "ja": "¡Hola!\n\n確認コード：{code}\n\n{minutes} 分以内に入力してください。心当たりがなければ破棄してください。",
    "en": "¡Hola!\n\nYour code: {code}\n\nEnter it within {minutes} minutes. If you didn't ask for it, ignore this.",
}


async def send_code_mail(settings: Settings, *, recipient: str, code: str, language: UiLanguage) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = SUBJECTS[language].format(code=code)
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(BODIES[language].format(code=code, minutes=CODE_LIFETIME.seconds // 60))
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=15,
    )

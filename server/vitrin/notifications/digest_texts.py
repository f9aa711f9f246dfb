from vitrin.notifications.codes import NotificationCode
from vitrin.organizations.models import Language

SUBJECTS = {
    Language.ENGLISH: "Vitrin: updates that are waiting for you",
    Language.TURKISH: "Vitrin: sizi bekleyen bildirimler var",
}
OVERFLOW_LINES = {
    Language.ENGLISH: "And {count} more.",
    Language.TURKISH: "Ve {count} bildirim daha.",
}
FOOTERS = {
    Language.ENGLISH: "Open Vitrin for the details. You can turn notifications off in Settings.",
    Language.TURKISH: "Ayrıntılar için Vitrin'i açın. Bildirimleri Ayarlar'dan kapatabilirsiniz.",
}

# The codes that a digest covers, with their English and Turkish headlines.
HEADLINE_PAIRS = {
    NotificationCode.CONTENT_SUBMITTED: ("Waiting for your approval", "Onayınızı bekliyor"),
    NotificationCode.CONTENT_DUE_SOON: (
        "Due soon and not yet approved",
        "Yayın saati yaklaştı, onay bekliyor",
    ),
    NotificationCode.CONTENT_APPROVED: ("Approved", "Onaylandı"),
    NotificationCode.CONTENT_APPROVED_LATE: (
        "Approved after its time; choose when to publish",
        "Yayın saatinden sonra onaylandı; ne zaman yayınlanacağını seçin",
    ),
    NotificationCode.CONTENT_REJECTED: ("Rejected", "Reddedildi"),
    NotificationCode.CONTENT_FAILED: ("Could not be published", "Yayınlanamadı"),
    NotificationCode.CONTENT_UNCONFIRMED: (
        "May be live; check the account",
        "Yayına girmiş olabilir; hesabı kontrol edin",
    ),
    NotificationCode.AD_SUBMITTED: ("Ad waiting for your approval", "Reklam onayınızı bekliyor"),
    NotificationCode.AD_APPROVED: ("Ad approved", "Reklam onaylandı"),
    NotificationCode.AD_REJECTED: ("Ad rejected", "Reklam reddedildi"),
    NotificationCode.AD_FAILED: ("Ad could not run", "Reklam yayınlanamadı"),
    NotificationCode.AD_NEEDS_ATTENTION: ("Ad needs your attention", "Reklamı kontrol edin"),
    NotificationCode.ACCOUNT_EXPIRING: (
        "The Meta connection expires soon",
        "Meta bağlantısının süresi dolmak üzere",
    ),
    NotificationCode.RECONNECT_REQUIRED: (
        "Reconnect your accounts",
        "Hesaplarınızı yeniden bağlayın",
    ),
}


def get_headline(code: NotificationCode, language: Language) -> str:
    english, turkish = HEADLINE_PAIRS[code]
    return turkish if language == Language.TURKISH else english

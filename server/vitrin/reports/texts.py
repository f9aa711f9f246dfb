"""The wording and number formats of exported files."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from babel import dates, numbers

from vitrin.organizations.models import Language
from vitrin.reports.schemas import RankingEntry, ReportPeriod, TopPost

MISSING_VALUE = "—"
LOCALES = {Language.ENGLISH: "en_GB", Language.TURKISH: "tr_TR"}

# Key -> (English, Turkish).
TEXTS = {
    "title": ("Performance report", "Performans raporu"),
    "summary": ("Summary", "Özet"),
    "daily": ("Daily", "Günlük"),
    "regions": ("Regions", "Bölgeler"),
    "dealers": ("Dealers", "Bayiler"),
    "top_posts": ("Top posts", "En iyi gönderiler"),
    "ads": ("Ads", "Reklamlar"),
    "metric": ("Metric", "Gösterge"),
    "period": ("This period", "Bu dönem"),
    "previous_period": ("Previous period", "Önceki dönem"),
    "scope": ("Scope", "Kapsam"),
    "generated": ("Created", "Oluşturulma"),
    "date": ("Date", "Tarih"),
    "start_date": ("Start", "Başlangıç"),
    "end_date": ("End", "Bitiş"),
    "region": ("Region", "Bölge"),
    "dealer": ("Dealer", "Bayi"),
    "post": ("Post", "Gönderi"),
    "story": ("Story", "Hikâye"),
    "reel": ("Reel", "Reels"),
    "format": ("Format", "Biçim"),
    "ad": ("Ad", "Reklam"),
    "objective": ("Objective", "Hedef"),
    "traffic": ("Traffic", "Trafik"),
    "engagement": ("Engagement", "Etkileşim"),
    "leads": ("Leads", "Potansiyel müşteri"),
    "total": ("Total", "Toplam"),
    "reach": ("Reach", "Erişim"),
    "impressions": ("Views", "Görüntüleme"),
    "engagements": ("Engagements", "Etkileşim"),
    "engagement_rate": ("Engagement rate", "Etkileşim oranı"),
    "clicks": ("Ad clicks", "Reklam tıklaması"),
    "spend": ("Ad spend", "Reklam harcaması"),
    "points": ("pt", "puan"),
    "by_day": ("by day", "günlük"),
    "by_week": ("by week", "haftalık"),
    "by_month": ("by month", "aylık"),
    "archived": ("archived", "arşivlendi"),
    "untitled": ("No caption", "Açıklama yok"),
    "page": ("Page", "Sayfa"),
    "no_activity": ("No activity in this period.", "Bu dönemde hareket yok."),
    "partial_note": (
        "The last point of each chart covers fewer days than the others.",
        "Grafiklerin son noktası diğerlerinden daha az günü kapsar.",
    ),
    "notes_title": ("How to read this report", "Rapor hakkında"),
    "reach_note": (
        "Reach is the daily reach of Facebook and Instagram, added up. "
        "A person reached on two days counts twice.",
        "Erişim, Facebook ve Instagram'daki günlük erişimlerin toplamıdır. "
        "İki ayrı günde ulaşılan kişi iki kez sayılır.",
    ),
    "rate_note": (
        "Engagement rate is engagements divided by reach. "
        "Posts show their figures since publication.",
        "Etkileşim oranı, etkileşimin erişime bölünmesiyle bulunur. "
        "Gönderilerin değerleri yayından bugüne kadarki toplamdır.",
    ),
    "spend_note": (
        "Spend is as Meta reports it, before fees and tax. “—” means that there is no figure.",
        "Harcama, Meta'nın bildirdiği tutardır; ücret ve vergiler hariçtir. "
        "“—” veri olmadığını gösterir.",
    ),
}
NOTE_KEYS = ("reach_note", "rate_note", "spend_note")
# The attributes of ReportTotals, which are also text keys, in the order of table columns.
TOTAL_NAMES = ("reach", "impressions", "engagements", "engagement_rate", "clicks", "spend")


@dataclass(frozen=True)
class Translator:
    language: Language
    currency: str

    @property
    def locale(self) -> str:
        return LOCALES[self.language]

    @property
    def currency_symbol(self) -> str:
        symbol = numbers.get_currency_symbol(self.currency, LOCALES[Language.TURKISH])
        return f"{symbol} " if symbol.isalpha() else symbol

    def get_text(self, key: str) -> str:
        english, turkish = TEXTS[key]
        return turkish if self.language == Language.TURKISH else english

    def format_number(self, value: float | Decimal, pattern: str = "#,##0") -> str:
        return numbers.format_decimal(value, pattern, self.locale)

    def format_percent(self, value: float | Decimal) -> str:
        number = self.format_number(value, "#,##0.0")
        return f"%{number}" if self.language == Language.TURKISH else f"{number}%"

    def format_metric(self, name: str, value: float | Decimal | None) -> str:
        if value is None:
            return MISSING_VALUE
        if name == "engagement_rate":
            return self.format_percent(value)
        if name == "spend":
            return self.currency_symbol + self.format_number(value, "#,##0.00")
        return self.format_number(value)

    def format_date(self, day: date, pattern: str = "d MMM y") -> str:
        return dates.format_date(day, pattern, self.locale)

    def format_period(self, period: ReportPeriod) -> str:
        return f"{self.format_date(period.start_date)} – {self.format_date(period.end_date)}"

    def get_entry_name(self, entry: RankingEntry) -> str:
        return f"{entry.name} ({self.get_text('archived')})" if entry.is_archived else entry.name

    def get_post_title(self, post: TopPost) -> str:
        return post.content.title or self.get_text("untitled")

import re
from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated, Any

from pydantic import TypeAdapter

from vitrin.admin.fields import DealerFields, NewUserFields, RegionFields
from vitrin.core.schemas import Schema
from vitrin.core.search import fold_text
from vitrin.imports.numbers import list_currency_markers
from vitrin.organizations.models import Language


class ImportColumn(StrEnum):
    DEALER = "dealer"
    REGION = "region"
    CITY = "city"
    LATITUDE = "latitude"
    LONGITUDE = "longitude"
    MONTHLY_AD_CAP = "monthly_ad_cap"
    REQUIRES_APPROVAL = "requires_approval"
    SECTOR = "sector"
    TIMEZONE = "timezone"
    PHONE = "phone"
    WEBSITE = "website"
    USER_NAME = "user_name"
    EMAIL = "email"
    LANGUAGE = "language"


@dataclass(frozen=True)
class ColumnDefinition:
    # The form field whose rules the column follows.
    schema: type[Schema]
    field_name: str
    english_title: str
    turkish_title: str
    # Comma-separated.
    other_titles: str

    def get_title(self, language: Language) -> str:
        return self.turkish_title if language == Language.TURKISH else self.english_title

    def list_titles(self) -> list[str]:
        return [self.english_title, self.turkish_title, *self.other_titles.split(",")]

    def build_validator(self) -> TypeAdapter[Any]:
        field = self.schema.model_fields[self.field_name]
        annotation: Any = Annotated[field.annotation, Ellipsis, *field.metadata]
        return TypeAdapter(annotation)


COLUMNS = {
    ImportColumn.DEALER: ColumnDefinition(
        DealerFields, "name", "Dealer", "Bayi", "Dealer name, Dealership, Bayi adı, Bayi ismi"
    ),
    ImportColumn.REGION: ColumnDefinition(
        RegionFields, "name", "Region", "Bölge", "Region name, Bölge adı"
    ),
    ImportColumn.CITY: ColumnDefinition(DealerFields, "city", "City", "Şehir", "İl, Province"),
    ImportColumn.LATITUDE: ColumnDefinition(DealerFields, "latitude", "Latitude", "Enlem", "Lat"),
    ImportColumn.LONGITUDE: ColumnDefinition(
        DealerFields, "longitude", "Longitude", "Boylam", "Lng, Lon, Long"
    ),
    ImportColumn.MONTHLY_AD_CAP: ColumnDefinition(
        DealerFields,
        "monthly_ad_cap",
        "Monthly ad cap",
        "Aylık reklam limiti",
        "Monthly cap, Ad cap, Cap, Budget cap, Monthly budget, Budget, Aylık limit, Limit, "
        "Reklam limiti, Bütçe limiti, Aylık bütçe, Bütçe, Aylık reklam bütçesi, Reklam bütçesi",
    ),
    ImportColumn.REQUIRES_APPROVAL: ColumnDefinition(
        DealerFields,
        "requires_approval",
        "Requires approval",
        "Onay gerekli",
        "Approval, Approval required, Onay, Onay gerekli mi, Onay zorunlu, Merkez onayı",
    ),
    ImportColumn.SECTOR: ColumnDefinition(DealerFields, "sector", "Sector", "Sektör", "Industry"),
    ImportColumn.TIMEZONE: ColumnDefinition(
        DealerFields, "timezone", "Timezone", "Saat dilimi", "Zaman dilimi"
    ),
    ImportColumn.PHONE: ColumnDefinition(
        DealerFields, "phone", "Phone", "Telefon", "Phone number, Tel, Telefon no, Telefon numarası"
    ),
    ImportColumn.WEBSITE: ColumnDefinition(
        DealerFields, "website", "Website", "Web sitesi", "Web, URL, İnternet sitesi, Web adresi"
    ),
    ImportColumn.USER_NAME: ColumnDefinition(
        NewUserFields,
        "name",
        "User name",
        "Kullanıcı adı soyadı",
        "Full name, Contact name, Contact, Kullanıcı adı, Ad soyad, Adı soyadı, Yetkili",
    ),
    ImportColumn.EMAIL: ColumnDefinition(
        NewUserFields,
        "email",
        "User email",
        "Kullanıcı e-postası",
        "Email, Email address, Mail, E-posta, E-posta adresi, Kullanıcı e-posta",
    ),
    ImportColumn.LANGUAGE: ColumnDefinition(
        NewUserFields, "language", "User language", "Kullanıcı dili", "Language, Dil"
    ),
}

USER_COLUMNS = (ImportColumn.USER_NAME, ImportColumn.EMAIL, ImportColumn.LANGUAGE)
# A new dealer has a default for every other column.
REQUIRED_DEALER_COLUMNS = (
    ImportColumn.REGION,
    ImportColumn.LATITUDE,
    ImportColumn.LONGITUDE,
    ImportColumn.MONTHLY_AD_CAP,
)


def normalize_title(title: str) -> str:
    return re.sub(r"[\s_.:*?()\[\]-]", "", fold_text(title))


def build_column_lookup(currency: str) -> dict[str, ImportColumn]:
    """Map each normalized title to its column. The cap's title may end with `currency`."""
    lookup = {
        normalize_title(title): column
        for column, definition in COLUMNS.items()
        for title in definition.list_titles()
    }
    for title in COLUMNS[ImportColumn.MONTHLY_AD_CAP].list_titles():
        for marker in list_currency_markers(currency):
            lookup[normalize_title(title + marker)] = ImportColumn.MONTHLY_AD_CAP
    return lookup

from datetime import datetime

from formcue.shared.schemas import ApiModel


class BackupRead(ApiModel):
    revision: int
    size_bytes: int
    sha256: str
    created_at: datetime


class BackupStatusRead(ApiModel):
    current: BackupRead | None
    previous: BackupRead | None

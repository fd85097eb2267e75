from datetime import datetime

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from apto.auth.models import Account, Device
from apto.database import Base, Sha256Text, UuidText
from apto.subscriptions.stores.types import Plan, Store


class StorePurchase(Base):
    __tablename__ = "store_purchase"

    # A hash of store and reference, because a purchase token is too long to index.
    id: Mapped[Sha256Text] = mapped_column(primary_key=True)
    store: Mapped[Store] = mapped_column(String(10))
    reference: Mapped[str] = mapped_column(Text)
    account_id: Mapped[UuidText | None] = mapped_column(ForeignKey(Account.id, ondelete="SET NULL"), index=True)
    plan: Mapped[Plan] = mapped_column(String(10))
    is_active: Mapped[bool]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    checked_at: Mapped[datetime]


class PurchaseDevice(Base):
    __tablename__ = "purchase_device"

    purchase_id: Mapped[Sha256Text] = mapped_column(ForeignKey(StorePurchase.id, ondelete="CASCADE"), primary_key=True)
    device_id: Mapped[Sha256Text] = mapped_column(ForeignKey(Device.id), primary_key=True, index=True)
    linked_at: Mapped[datetime]

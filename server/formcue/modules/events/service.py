"""Queues events on a database session. They are published only after its transaction commits."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from formcue.modules.events.schemas import BrokerMessage, Event, Reauthenticate


def get_queued_messages(db_session: AsyncSession) -> list[BrokerMessage]:
    messages: list[BrokerMessage] = db_session.info.setdefault("broker_messages", [])
    return messages


def queue_event(db_session: AsyncSession, recipient_ids: list[UUID], event: Event | Reauthenticate) -> None:
    if recipient_ids:
        get_queued_messages(db_session).append(BrokerMessage(recipient_ids=recipient_ids, payload=event))


def queue_reauthentication(db_session: AsyncSession, user_id: UUID) -> None:
    queue_event(db_session, [user_id], Reauthenticate())

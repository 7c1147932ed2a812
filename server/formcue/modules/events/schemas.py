"""Messages of the WebSocket at /api/v1/events."""

from typing import Literal
from uuid import UUID

from pydantic import RootModel

from formcue.modules.cheers.schemas import CheerRead
from formcue.modules.users.schemas import InviteGrantRead, UserRead
from formcue.shared.schemas import ApiModel


class AuthenticateMessage(ApiModel):
    """The client's first and only message."""

    type: Literal["authenticate"]
    token: str


class ReadyEvent(ApiModel):
    """The socket is authenticated. Events are not stored, so the client refetches now."""

    type: Literal["ready"] = "ready"


class HeartbeatEvent(ApiModel):
    """Sent every 25 seconds, so that the client can detect a dead connection."""

    type: Literal["heartbeat"] = "heartbeat"


class CheerReceivedEvent(ApiModel):
    type: Literal["cheer_received"] = "cheer_received"
    cheer: CheerRead


class FriendAddedEvent(ApiModel):
    type: Literal["friend_added"] = "friend_added"
    friend: UserRead


class FriendsChangedEvent(ApiModel):
    """A friend was renamed, or has left or returned to the list. The reason is not given."""

    type: Literal["friends_changed"] = "friends_changed"


class RewardGrantedEvent(ApiModel):
    type: Literal["reward_granted"] = "reward_granted"
    grant: InviteGrantRead


class LeaderboardChangedEvent(ApiModel):
    """Leaderboards, challenge standings or friends' totals have changed."""

    type: Literal["leaderboard_changed"] = "leaderboard_changed"


Event = (
    ReadyEvent
    | HeartbeatEvent
    | CheerReceivedEvent
    | FriendAddedEvent
    | FriendsChangedEvent
    | RewardGrantedEvent
    | LeaderboardChangedEvent
)


class ServerEvent(RootModel[Event]):
    """Any message that the server sends."""


class Reauthenticate(ApiModel):
    """Makes a socket check its token again. It is not sent to the client."""

    type: Literal["reauthenticate"] = "reauthenticate"


class BrokerMessage(ApiModel):
    """What API workers exchange through Redis."""

    recipient_ids: list[UUID]
    payload: Event | Reauthenticate

"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision: str = "0001"
down_revision: str | None = None


def create_enum(*names: str) -> sa.Enum:
    return sa.Enum(*names, native_enum=False, length=32)


def create_reference(table_name: str, on_delete: str = "CASCADE") -> sa.ForeignKey:
    return sa.ForeignKey(f"{table_name}.id", ondelete=on_delete)


def upgrade() -> None:
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("board_key", sa.Text(collation="C"), nullable=False, unique=True),
        sa.Column("period", create_enum("WEEK", "MONTH"), nullable=False),
        sa.Column("metric", create_enum("REPS", "MINUTES", "CALORIES"), nullable=False),
        sa.Column("target", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
    )
    op.create_table(
        "rewarded_addresses",
        sa.Column("email_hash", sa.Text(), primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "score_buckets",
        sa.Column("board_key", sa.Text(collation="C"), primary_key=True),
        sa.Column("width", sa.Integer(), primary_key=True),
        sa.Column("lower_bound", sa.Integer(), primary_key=True),
        sa.Column("user_count", sa.Integer(), nullable=False),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), primary_key=True),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "signup_tokens",
        sa.Column("email", sa.Text(), primary_key=True),
        sa.Column("token_hash", sa.Text(), nullable=False, unique=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("is_visible", sa.Boolean(), nullable=False),
        sa.Column("has_invitee_reward", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("is_superuser", sa.Boolean(), nullable=False),
    )
    op.create_index(
        "ix_users_deleted_at", "users", ["deleted_at"], postgresql_where=sa.text("deleted_at IS NOT NULL")
    )
    op.create_index(
        "ix_users_email", "users", ["email"], unique=True, postgresql_where=sa.text("deleted_at IS NULL")
    )
    op.create_table(
        "access_tokens",
        sa.Column("token_hash", sa.Text(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), create_reference("users"), nullable=False, index=True),
        sa.Column("audience", create_enum("APP", "CONSOLE"), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "moderator_id", sa.Uuid(), create_reference("users", "SET NULL"), nullable=True, index=True
        ),
        sa.Column(
            "target_user_id", sa.Uuid(), create_reference("users", "SET NULL"), nullable=True, index=True
        ),
        sa.Column(
            "action", create_enum("DISMISS_REPORT", "SUSPEND_ACCOUNT", "REINSTATE_ACCOUNT"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "backups",
        sa.Column("user_id", sa.Uuid(), create_reference("users"), primary_key=True),
        sa.Column("revision", sa.Integer(), primary_key=True),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), create_reference("users"), primary_key=True),
        sa.Column("blocked_id", sa.Uuid(), create_reference("users"), primary_key=True, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "challenge_participants",
        sa.Column("user_id", sa.Uuid(), create_reference("users"), primary_key=True),
        sa.Column("challenge_id", sa.Uuid(), create_reference("challenges"), primary_key=True, index=True),
    )
    op.create_table(
        "cheers",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("sender_id", sa.Uuid(), create_reference("users"), nullable=False, index=True),
        sa.Column("recipient_id", sa.Uuid(), create_reference("users"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_cheers_recipient_id_created_at", "cheers", ["recipient_id", "created_at"])
    op.create_table(
        "daily_totals",
        sa.Column("user_id", sa.Uuid(), create_reference("users"), primary_key=True),
        sa.Column("date", sa.Date(), primary_key=True, index=True),
        sa.Column("device_id", sa.Text(), primary_key=True),
        sa.Column("reps", sa.Integer(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("calories", sa.Integer(), nullable=False),
    )
    op.create_table(
        "friendships",
        sa.Column("user_id", sa.Uuid(), create_reference("users"), primary_key=True),
        sa.Column("friend_id", sa.Uuid(), create_reference("users"), primary_key=True, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "invite_grants",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), create_reference("users"), nullable=False, index=True),
        sa.Column("days", sa.Integer(), nullable=False),
        sa.Column("granted_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("inviter_id", sa.Uuid(), create_reference("users"), nullable=False, index=True),
        sa.Column("token", sa.Text(), nullable=False, unique=True),
        sa.Column("accepted_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("reporter_id", sa.Uuid(), create_reference("users", "SET NULL"), nullable=True, index=True),
        sa.Column("target_user_id", sa.Uuid(), create_reference("users"), nullable=False, index=True),
        sa.Column("reported_name", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            create_enum("HARASSMENT", "INAPPROPRIATE_NAME", "CHEATING", "SPAM", "OTHER"),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("status", create_enum("OPEN", "ACTIONED", "DISMISSED"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_reports_status_created_at", "reports", ["status", "created_at"])
    op.create_table(
        "scores",
        sa.Column("user_id", sa.Uuid(), create_reference("users"), primary_key=True),
        sa.Column("board_key", sa.Text(collation="C"), primary_key=True),
        sa.Column("value", sa.Integer(), nullable=False),
    )
    op.create_index("ix_scores_ranking", "scores", ["board_key", sa.literal_column("value DESC"), "user_id"])
    op.create_table(
        "invite_acceptances",
        sa.Column("invite_id", sa.Uuid(), create_reference("invites"), primary_key=True),
        sa.Column("invitee_id", sa.Uuid(), create_reference("users"), primary_key=True, index=True),
        sa.Column("grant_id", sa.Uuid(), create_reference("invite_grants"), nullable=True, index=True),
    )


def downgrade() -> None:
    op.drop_table("invite_acceptances")
    op.drop_table("scores")
    op.drop_table("reports")
    op.drop_table("invites")
    op.drop_table("invite_grants")
    op.drop_table("friendships")
    op.drop_table("daily_totals")
    op.drop_table("cheers")
    op.drop_table("challenge_participants")
    op.drop_table("blocks")
    op.drop_table("backups")
    op.drop_table("audit_entries")
    op.drop_table("access_tokens")
    op.drop_table("users")
    op.drop_table("signup_tokens")
    op.drop_table("sign_in_codes")
    op.drop_table("score_buckets")
    op.drop_table("rewarded_addresses")
    op.drop_table("challenges")

"""Declarative base of every table."""

from sqlalchemy.orm import DeclarativeBase


class Base(DeclarativeBase):
    pass

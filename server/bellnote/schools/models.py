from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from bellnote.database import Entity


class School(Entity):
    __tablename__ = "schools"
    __table_args__ = (UniqueConstraint("office_code", "school_code"),)

    office_code: Mapped[str]
    school_code: Mapped[str]
    name: Mapped[str]
    address: Mapped[str]

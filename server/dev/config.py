from pydantic import SecretStr

from app.config import Config


class DevConfig(Config):
    database_url: str = "postgresql://localhost:5432/hushcards_dev"
    jwt_secret: SecretStr = SecretStr("development-secret-never-for-production")
    signups_per_ip: int = 1000
    api_port: int = 8000

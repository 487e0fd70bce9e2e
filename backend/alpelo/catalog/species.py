from django.db import models


class Species(models.TextChoices):
    DOG = "dog"
    CAT = "cat"
    RABBIT = "rabbit"
    GUINEA_PIG = "guinea_pig"
    HAMSTER = "hamster"
    BIRD = "bird"
    TURTLE = "turtle"
    FISH = "fish"
    HORSE = "horse"
    FERRET = "ferret"
    SQUIRREL = "squirrel"
    REPTILE = "reptile"
    OTHER = "other"
